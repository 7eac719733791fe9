import { MIN_PASSWORD_LENGTH } from '@prepaid-tag/contract/limits';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { PAGES_DIR } from '../paths';

const templates = new Eta({ views: PAGES_DIR, cache: true });
const passwordHint = `${MIN_PASSWORD_LENGTH} characters or more`;

export function sendPage(reply: FastifyReply, name: string, data: object): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(templates.render(name, { passwordHint, ...data }));
}
