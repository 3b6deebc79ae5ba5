import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMail } from './mail/smtpMail';

const smtpUrl = defineSecret('SMTP_URL');
const priceFeedUrl = defineSecret('PRICE_FEED_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The From address of every email.' });
const ownerEmail = defineString('OWNER_EMAIL', { description: 'The address that becomes the first admin.' });

initializeApp();

export const { publicApi, customerApi, driverApi, adminApi, scheduled } = createFunctions(
  () => ({
    db: getFirestore(),
    auth: getAuth(),
    clock: Date,
    logger,
    mail: createSmtpMail(smtpUrl.value(), mailFrom.value()),
    // Adapters go here: see docs/adapters.md.
    payments: null,
    storeReceipts: null,
    pushSender: null,
    priceFeedUrl: priceFeedUrl.value(),
    ownerEmail: ownerEmail.value(),
  }),
  [smtpUrl, priceFeedUrl],
);
