import {HttpError} from '../fakes/server';

export const SIGN_IN_CODE = '481516';
const API_NAMES = ['completions', 'progress_entries', 'follows', 'bookmarks'];
const MAX_CLOCK_LEAD_MS = 5 * 60 * 1000;

/**
 * An in-memory model of the account and progress endpoints, shared by the
 * devices of a test. e2e/accountContract.spec.js runs the real ones.
 */
export function createAccountBackend({pageSize = 1000} = {}) {
  const accountsByEmail = new Map();
  const sessionsByToken = new Map();
  const getServerTime = () => new Date().toISOString();

  function issueToken(account) {
    const token = `token-${sessionsByToken.size}`;
    sessionsByToken.set(token, {account, errorCode: null});
    return {token, user_key: account.userKey, email: account.email};
  }

  function authenticateRequest(headers) {
    const session = sessionsByToken.get(headers.authorization?.split(' ')[1]);
    if (!session || session.errorCode) {
      throw new HttpError(401, session?.errorCode ?? 'token_missing');
    }
    return session;
  }

  /** Makes every token of `email` fail with `errorCode`. */
  function invalidateTokens(email, errorCode) {
    for (const session of sessionsByToken.values()) {
      if (session.account.email === email) {
        session.errorCode = errorCode;
      }
    }
  }

  function getRejectionCode(record) {
    if (record.unit_key === '') {
      return 'invalid_record';
    }
    return Date.parse(record.updated_at) > Date.now() + MAX_CLOCK_LEAD_MS
      ? 'updated_at_in_future'
      : null;
  }

  /** Returns whether `record` won. */
  function storeRecord(account, apiName, record) {
    const key = `${apiName}/${record.id}`;
    const stored = account.rows.get(key)?.record;
    const isLater = !stored || record.updated_at > stored.updated_at;
    account.revision += 1;
    account.rows.set(key, {
      apiName,
      revision: account.revision,
      record: isLater ? record : stored,
    });
    return isLater;
  }

  const handlers = {
    'POST /auth/code': () => undefined,

    'POST /auth/verify': ({body: {email, code}}) => {
      if (code !== SIGN_IN_CODE) {
        throw new HttpError(401, 'invalid_code');
      }
      if (!accountsByEmail.has(email)) {
        const userKey = `user-${sessionsByToken.size}`;
        accountsByEmail.set(email, {
          userKey,
          email,
          revision: 0,
          rows: new Map(),
        });
      }
      return issueToken(accountsByEmail.get(email));
    },

    'POST /auth/renew': ({headers}) =>
      issueToken(authenticateRequest(headers).account),

    'POST /auth/sign-out': ({headers}) => {
      authenticateRequest(headers).errorCode = 'token_revoked';
    },

    'DELETE /account': ({headers}) => {
      const {email} = authenticateRequest(headers).account;
      invalidateTokens(email, 'account_deleted');
      accountsByEmail.delete(email);
    },

    'PUT /progress': ({headers, query, body}) => {
      const {account} = authenticateRequest(headers);
      let isUpToDate = account.revision === Number(query.cursor);
      const rejections = [];
      for (const apiName of API_NAMES) {
        body[apiName].forEach((record, index) => {
          const code = getRejectionCode(record);
          if (code) {
            rejections.push({record_type: apiName, index, code});
          } else if (!storeRecord(account, apiName, record)) {
            isUpToDate = false;
          }
        });
      }
      const cursor = isUpToDate ? account.revision : Number(query.cursor);
      return {server_time: getServerTime(), cursor, rejections};
    },

    'GET /progress': ({headers, query}) => {
      const rows = Array.from(
        authenticateRequest(headers).account.rows.values(),
      )
        .filter((row) => row.revision > Number(query.cursor))
        .sort((a, b) => a.revision - b.revision);
      const pageRows = rows.slice(0, pageSize);
      return {
        server_time: getServerTime(),
        cursor: pageRows.at(-1)?.revision ?? Number(query.cursor),
        has_more: rows.length > pageSize,
        ...Object.fromEntries(
          API_NAMES.map((name) => [
            name,
            pageRows
              .filter((row) => row.apiName === name)
              .map((row) => row.record),
          ]),
        ),
      };
    },
  };

  return {
    handlers,
    invalidateTokens,
    serve: (server) =>
      Object.entries(handlers).forEach((entry) => server.on(...entry)),
    getRecords: (email, apiName) =>
      Array.from(accountsByEmail.get(email).rows.values())
        .filter((row) => row.apiName === apiName)
        .map((row) => row.record),
  };
}
