import { imageLink } from '../../functions/shared/links.js';

/** Northshore's uploads. `file` names a JPEG and its thumbnail in dev/sample/images. */
export const sampleImages = {
  'northshore-logo': { file: 'northshore-logo', use: 'logo' },
  'cities-forward-cover': { file: 'skyline', use: 'cover' },
  'walking-tour-cover': { file: 'junction', use: 'cover' },
  'housing-issue-cover': { file: 'four-homes', use: 'cover' },
  'housing-issue-figure': { file: 'site-plan', use: 'post' },
  'streets-issue-cover': { file: 'junction', use: 'cover' },
  'waterfront-issue-cover': { file: 'waterfront', use: 'cover' },
};

export const getSampleImageId = (name) => `sample-image-${name}`;

export const getSampleImagePath = (name) => imageLink(getSampleImageId(name));
