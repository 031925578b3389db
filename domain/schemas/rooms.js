import * as z from 'zod';
import { id, instant, paragraphs } from './fields.js';

/** Short enough to cross between server processes without a row being written. */
const MAX_CHAT_LENGTH = 1000;

/** The code that closes a socket for good. The close reason says why; any other close is retried. */
export const TURNED_AWAY = 4403;

export const ticketSchema = z.object({
  token: z.string(),
  roomId: id,
  expiresAt: instant,
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['relay', 'all']),
  startsAt: instant,
  endsAt: instant,
  peer: z.object({ displayName: z.string(), photoUrl: z.string().nullable() }),
});

export const chatSchema = z.object({ text: paragraphs(MAX_CHAT_LENGTH).min(1) });

const frame = (type, fields) => z.object({ type: z.literal(type), ...fields });

export const joinFrameSchema = frame('join', {
  token: z.string().max(1000),
  visit: id.optional(),
  resume: z.boolean().optional(),
});

// Some WebRTC libraries hand over a whole description, or a candidate's bare text.
const sdp = z.string().min(1);
const description = {
  sdp: sdp.or(z.object({ type: z.string().optional(), sdp })),
  link: id.optional(),
  round: z.int().optional(),
};

const candidate = z.looseObject({
  candidate: z.string().max(1000).optional(),
  sdpMid: z.string().max(100).nullish(),
  sdpMLineIndex: z.int().min(0).nullish(),
});

/** What may follow `join`. docs/rules/calls.md describes each frame. */
export const roomFrameSchema = z.discriminatedUnion('type', [
  frame('offer', description),
  frame('answer', description),
  frame('ice', { candidate: candidate.or(z.string().max(1000)).nullable() }),
  frame('renegotiate'),
  frame('sending', { audio: z.boolean(), video: z.boolean() }),
  frame('chat', { id: id.optional(), ...chatSchema.shape }),
  frame('chat-received', { id }),
  frame('ping'),
  frame('leave'),
]);
