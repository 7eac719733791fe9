import formBody from '@fastify/formbody';
import rateLimit from '@fastify/rate-limit';
import { APP_REDIRECT_URI, WEB_REDIRECT_PATH } from '@prepaid-tag/contract/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { sendPage } from '../http/pages';
import { invalidInput, parseInput, startRefusing, toRefusal } from '../http/problems';
import type { Routes } from '../http/site';
import { Refusal } from '../refusal';
import { issueCode } from './codes';
import {
  authorizationRequest,
  resetForm,
  resetQuery,
  signInForm,
  signUpForm,
  type AuthorizationRequest,
} from './forms';
import type { Credentials } from './identity';

const POSTS_PER_MINUTE = 300;
const HIDDEN = { schema: { hide: true } };

type Fields = Record<string, unknown>;

/** The hosted pages. They keep no session of their own, so on a shared phone they always ask. */
export const signInPageRoutes: Routes = async (app, { site }) => {
  const { context, identity, settings } = site;
  await app.register(formBody);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('too_many_attempts', undefined, { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  const limitedPost = {
    ...HIDDEN,
    onRequest: app.rateLimit({ max: POSTS_PER_MINUTE, timeWindow: '1 minute' }),
  };

  app.setErrorHandler((error, request, reply) => {
    if (!request.headers.accept?.includes('text/html')) throw error;
    const refusal = toRefusal(error, request);
    return sendPage(startRefusing(reply, refusal), 'message', {
      title: 'That did not work',
      text: refusal.message,
    });
  });

  function readAuthorization(request: FastifyRequest): AuthorizationRequest {
    const asked = parseInput(authorizationRequest, {
      ...(request.body as Fields),
      ...(request.query as Fields),
    });
    const allowed = [APP_REDIRECT_URI, site.publicUrl + WEB_REDIRECT_PATH, ...settings.redirectUris];
    if (allowed.includes(asked.redirect_uri)) return asked;
    throw invalidInput([
      { field: 'redirect_uri', message: 'Is not an address that this server signs in to' },
    ]);
  }

  function addCredentialsPage(
    page: 'sign-in' | 'sign-up',
    form: z.ZodType<Credentials>,
    getToken: (details: Credentials, clientAddress: string) => Promise<string>,
  ): void {
    const show = (reply: FastifyReply, asked: AuthorizationRequest, typed: object = {}): FastifyReply =>
      sendPage(reply, page, {
        query: String(new URLSearchParams(asked)),
        support: settings.supportContact,
        ...typed,
      });

    app.get(`/${page}`, HIDDEN, (request, reply) => show(reply, readAuthorization(request)));

    app.post(`/${page}`, limitedPost, async (request, reply) => {
      const asked = readAuthorization(request);
      try {
        const token = await getToken(parseInput(form, request.body ?? {}), request.ip);
        const target = new URL(asked.redirect_uri);
        target.searchParams.set('code', await issueCode(context, token, asked.code_challenge));
        target.searchParams.set('state', asked.state);
        return await reply.redirect(target.href, 303);
      } catch (error) {
        const refusal = toRefusal(error, request);
        return show(startRefusing(reply, refusal), asked, {
          refusal,
          email: (request.body as Fields | null)?.email,
        });
      }
    });
  }

  addCredentialsPage('sign-in', signInForm, (details, clientAddress) =>
    identity.signIn(details, clientAddress),
  );
  addCredentialsPage('sign-up', signUpForm, (details) => identity.signUp(details));

  app.get('/reset-password', HIDDEN, async (request, reply) => {
    const { token } = parseInput(resetQuery, request.query);
    await identity.checkResetLink(token);
    return sendPage(reply, 'reset-password', { token });
  });

  app.post('/reset-password', limitedPost, async (request, reply) => {
    const { token } = parseInput(resetQuery, request.query);
    await identity.checkResetLink(token);
    try {
      await identity.resetPassword(token, parseInput(resetForm, request.body ?? {}).password);
    } catch (error) {
      const refusal = toRefusal(error, request);
      return sendPage(startRefusing(reply, refusal), 'reset-password', { token, refusal });
    }
    const text = 'You have been signed out on every device. Open the app and sign in with your new password.';
    return sendPage(reply, 'message', { title: 'Password changed', text });
  });
};
