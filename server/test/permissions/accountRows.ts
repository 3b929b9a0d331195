import { randomUUID } from 'node:crypto';

import { createClient } from '../support/api.js';
import { dependencies, pool } from '../support/context.js';
import { createAttachment, createNotification, createStateAdmin } from '../support/factories/index.js';
import { EVERYONE, OWNER, type PermissionTable, REASON_BODY, SIGNED_IN_USERS, STATE_ADMIN } from './rows.js';

const CONTACT = 'new@example.org';

async function buildVerificationRequest() {
  await createClient().post('/auth/code').send({ contact: CONTACT });
  return { body: { contact: CONTACT, code: dependencies.codeSender.getLastCode() } };
}

export const ACCOUNT_ROWS: PermissionTable = {
  getHealth: { allowedActors: EVERYONE },
  getConfig: { allowedActors: EVERYONE },
  getPrivacyNotice: { allowedActors: EVERYONE },
  getPrivacyPage: { allowedActors: EVERYONE },
  getDeletionPage: { allowedActors: EVERYONE },
  submitDeletionPage: {
    allowedActors: EVERYONE,
    buildRequest: () => ({ body: Buffer.from(`contact=${CONTACT}`) }),
  },
  sendCode: { allowedActors: EVERYONE, buildRequest: () => ({ body: { contact: CONTACT } }) },
  signIn: { allowedActors: EVERYONE, buildRequest: buildVerificationRequest },
  signOut: { allowedActors: SIGNED_IN_USERS },
  signOutEverywhere: { allowedActors: SIGNED_IN_USERS },

  getAccount: { allowedActors: SIGNED_IN_USERS },
  updateAccount: { allowedActors: SIGNED_IN_USERS, buildRequest: () => ({ body: { name: 'Lakshmi Rao' } }) },
  addContact: { allowedActors: SIGNED_IN_USERS, buildRequest: buildVerificationRequest },
  removeContact: {
    allowedActors: SIGNED_IN_USERS,
    buildRequest: () => ({ params: { contactType: 'email' } }),
  },
  recoverAccount: {
    allowedActors: STATE_ADMIN,
    buildRequest: () => ({ body: { contact: CONTACT, ...REASON_BODY } }),
  },
  deleteAccount: {
    allowedActors: SIGNED_IN_USERS,
    buildRequest: async () => {
      // The last state admin cannot be deleted.
      await createStateAdmin();
      return {};
    },
  },

  listNotifications: {
    allowedActors: OWNER,
    buildRequest: async ({ owner }) => ({ expectedText: await createNotificationId(owner) }),
  },
  markNotificationRead: {
    allowedActors: OWNER,
    deniedStatus: 404,
    buildRequest: async ({ owner }) => ({ params: { notificationId: await createNotificationId(owner) } }),
  },
  markAllNotificationsRead: { allowedActors: SIGNED_IN_USERS },
  getUnreadCount: { allowedActors: SIGNED_IN_USERS },
  openNotificationStream: { allowedActors: SIGNED_IN_USERS },
  registerPushToken: {
    allowedActors: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { token: 'device-token', platform: 'android' } }),
  },

  // A signature authorizes these two operations, and no session replaces it.
  downloadFile: {
    allowedActors: [],
    buildRequest: async ({ stateAdmin }) => {
      const { source, url } = await createAttachment(stateAdmin);
      const query = { ...Object.fromEntries(new URL(url).searchParams), signature: 'invalid' };
      return { params: { fileId: source }, query };
    },
  },
  receivePaymentCallback: {
    allowedActors: [],
    buildRequest: () => ({ body: { orderId: randomUUID(), status: 'success', amountPaise: 75_000 } }),
  },
};

async function createNotificationId(user: { id: string }) {
  await createNotification(user);
  const { rows } = await pool.query('SELECT id FROM notifications WHERE user_id = $1', [user.id]);
  return rows[0].id;
}
