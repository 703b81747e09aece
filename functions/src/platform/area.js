import { JOBS } from '../../shared/paths/platform.js';
import { resumeDueJobs, startWrittenJob } from './jobRunner.js';
import { sendMail } from './mail.js';
import { personalData } from './personalData.js';
import { androidAppLinks, appleAppLinks } from './web/appLinks.js';
import { homePage } from './web/webPage.js';

/** What the platform itself serves, registered like any area. */
export const area = {
  triggers: { [`${JOBS}/{jobId}`]: startWrittenJob },
  sweeps: { resumeDueJobs },
  jobs: { sendMail },
  pages: {
    'GET /': homePage,
    'GET /.well-known/apple-app-site-association': appleAppLinks,
    'GET /.well-known/assetlinks.json': androidAppLinks,
  },
  personalData,
};
