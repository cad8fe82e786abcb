import { ApiError, endpoints } from '@letterdone/core';
import type { ServerContext } from '../context';
import { getClientNetwork } from '../http/client-network';
import { createRateLimiter } from '../http/rate-limiter';
import { defineRoute, type Route } from '../http/route';
import { createSession } from './sessions';
import { createSignInCode, redeemSignInCode } from './sign-in-codes';
import { composeSignInMail } from './sign-in-mail';
import { findOrCreateUser } from './users';

export function createEmailSignInRoutes(context: ServerContext): Route[] {
  const { pool, secrets, mailer, webApp, logger } = context;
  const createHourlyLimiter = (name: string, maxCalls: number) =>
    createRateLimiter(pool, { name, maxCalls, windowSeconds: 3600 });
  const mailsPerClient = createHourlyLimiter('sign-in-mails-per-client', 60);
  const mailsPerAddress = createHourlyLimiter('sign-in-mails-per-address', 5);
  const attemptsPerClient = createHourlyLimiter('sign-in-attempts-per-client', 600);

  return [
    defineRoute(endpoints.requestEmailLink, async ({ body, request }) => {
      const addressKey = secrets.computeHmac(body.email).toString('base64url');
      await mailsPerClient.countCall(getClientNetwork(request));
      await mailsPerAddress.countCall(addressKey);
      await createSignInCode(context, body.email, async (code) => {
        try {
          const outcome = await mailer.sendMail(composeSignInMail(webApp.url, { ...body, code }));
          // The caller still gets 202, so that nobody can probe for addresses.
          if (outcome === 'recipientRefused') logger.warn('sign-in mail recipient refused');
        } catch (error) {
          logger.error({ err: error }, 'sign-in mail failed');
          await mailsPerAddress.refundCall(addressKey);
          throw new ApiError(
            'service_unavailable',
            'The SMTP server did not accept the sign-in mail',
          );
        }
      });
    }),

    defineRoute(endpoints.verifyEmailLink, async ({ body, request }) => {
      await attemptsPerClient.countCall(getClientNetwork(request));
      if (!(await redeemSignInCode(context, body.email, body.code))) {
        throw new ApiError('invalid_code', 'The code is wrong, expired or already used');
      }
      const user = await findOrCreateUser(context, body.email, body);
      return { token: await createSession(context, user.id), user };
    }),
  ];
}
