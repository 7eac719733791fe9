import * as z from 'zod';
import { id, instant, lineOfText } from './fields';
import { CURRENCY } from './money';
import { tag } from './tags';

export const account = z.object({
  id,
  email: z.string(),
  balanceCents: z.int(),
  pointsBalance: z.int(),
  currency: z.literal(CURRENCY),
  mandateId: id.nullable(),
  createdAt: instant,
  tags: z.array(tag).describe('In the order that they were linked, cancelled ones included'),
  lastEventId: z.int(),
  localDay: z.string().describe('The Sydney day that spentTodayCents counts'),
});
export type Account = z.output<typeof account>;

export const APP_REDIRECT_URI = 'prepaidtag://signed-in';
export const WEB_REDIRECT_PATH = '/signed-in';

export const codeExchange = z.object({ code: z.string(), codeVerifier: z.string() });

export const session = z.object({ token: z.string(), expiresAt: instant, account });
export type Session = z.output<typeof session>;

export const deviceRegistration = z.object({ pushToken: lineOfText(512), platform: lineOfText(20) });
export type DeviceRegistration = z.output<typeof deviceRegistration>;
