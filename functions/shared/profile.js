import { z } from 'zod';
import { imagePath, personName, tags, text } from './schemas.js';
import { socialLinks } from './socialLinks.js';

export const MAX_INTERESTS = 10;
export const MAX_HEADLINE = 120;
export const MAX_BIO = 1000;

/** What a person may write about themselves. rules/profile.rules holds the same limits. */
export const profileSchema = z.object({
  photoUrl: imagePath.nullable(),
  name: personName,
  jobTitle: text(80),
  company: text(80),
  interests: tags(MAX_INTERESTS).refine((list) => list.length > 0, 'Add at least one interest.'),
  headline: text(MAX_HEADLINE),
  bio: text(MAX_BIO),
  socialLinks,
  directoryVisible: z.boolean(),
});

export const BLANK_PROFILE = {
  photoUrl: null,
  name: '',
  jobTitle: '',
  company: '',
  interests: [],
  headline: '',
  bio: '',
  socialLinks: [],
  directoryVisible: false,
};

/** The part of a User that may be copied to where other people read it. */
export function publicProfile(user) {
  const { name, headline, company, jobTitle, photoUrl, bio, interests, socialLinks } = {
    ...BLANK_PROFILE,
    ...user,
  };
  return { name, headline, company, jobTitle, photoUrl, bio, interests, socialLinks };
}

/** "Transport Lead · Harbor Studio" */
export const roleLine = ({ jobTitle, company }) => [jobTitle, company].filter(Boolean).join(' · ');
