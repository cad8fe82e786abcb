import { ApiError } from '@letterdone/core';
import { randomInt, randomUUID } from 'node:crypto';

export function createAuthPart() {
  const usersByEmail = new Map();
  const usersByToken = new Map();
  const codesByEmail = new Map();

  function findOrCreateUser(email, region = 'US') {
    if (!usersByEmail.has(email)) {
      const createdAt = new Date().toISOString();
      usersByEmail.set(email, {
        id: randomUUID(),
        email,
        createdAt,
        region,
        aiLanguage: 'en',
        aiEnabled: true,
      });
    }
    return usersByEmail.get(email);
  }

  const defaultUser = findOrCreateUser('me@home.example');

  function createSession(user = defaultUser) {
    const token = randomUUID();
    usersByToken.set(token, user);
    return { token, user };
  }

  function revokeSessions(user = defaultUser) {
    for (const [token, { id }] of usersByToken) if (id === user.id) usersByToken.delete(token);
  }

  return {
    /** The user that the helpers of every part act for by default. */
    user: defaultUser,
    findOrCreateUser,
    createSession,
    revokeSessions,
    getSignInCode: (email) => codesByEmail.get(email),
    authenticateToken(token) {
      if (!usersByToken.has(token)) throw new ApiError('unauthorized', 'The token is unknown');
      return usersByToken.get(token);
    },
    handlers: {
      requestEmailLink({ body }) {
        codesByEmail.set(body.email, String(randomInt(100_000, 1_000_000)));
      },
      verifyEmailLink({ body }) {
        if (codesByEmail.get(body.email) !== body.code) {
          throw new ApiError('invalid_code', 'The code is wrong, used or expired');
        }
        codesByEmail.delete(body.email);
        return createSession(findOrCreateUser(body.email, body.region));
      },
      signOut({ body, user, token }) {
        if (body.everywhere) revokeSessions(user);
        else usersByToken.delete(token);
      },
      getUser: ({ user }) => user,
      updateUser: ({ user, body }) => Object.assign(user, body),
      exportUserData: ({ user }) => ({ exportedAt: new Date().toISOString(), user }),
      deleteUser({ user }) {
        revokeSessions(user);
        usersByEmail.delete(user.email);
      },
    },
  };
}
