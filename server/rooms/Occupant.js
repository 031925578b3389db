import { randomUUID } from 'node:crypto';
import { signedOutTopic } from '../auth/signOutDevices.js';
import { BUS_RESTORED } from '../infrastructure/bus.js';
import { roomTopic } from './closeRoom.js';
import { noLongerNeeded, turnedAway } from './dismissals.js';
import { readJoinToken } from './joinTokens.js';
import { takeSeat } from './takeSeat.js';

/**
 * One socket's presence in a room. It knows the other person only through the bus, so it makes no
 * difference which process they are on. `line` is `{ send(frame), follow(topic, step) }`.
 */
export class Occupant {
  #services;
  #roomId;
  #line;
  #self;
  #turn = 0;
  #peerTurn = 0;

  constructor(services, roomId, line) {
    this.#services = services;
    this.#roomId = roomId;
    this.#line = line;
  }

  async join({ token, visit = randomUUID(), resume = false }) {
    // Listening comes before checking, so that nothing can happen unheard between the two.
    this.#line.follow(roomTopic(this.#roomId), news => this.#hear(news));
    const holder = await readJoinToken(this.#services, this.#roomId, token);
    this.#self = { ...holder, roomId: this.#roomId, visit };
    this.#line.follow(signedOutTopic(holder.deviceId), () => {
      throw turnedAway('signed_out');
    });
    this.#line.follow(BUS_RESTORED, () => this.#sitDown({ resume: true }));
    await this.#sitDown({ resume });
  }

  /** Sealed, so that neither the database's queue nor its log can hold a word of it. */
  relay(frame) {
    return this.#tell('frame', { sealed: this.#services.sealer.seal(frame).toString('base64') });
  }

  async depart({ dropped }) {
    if (this.#turn > 0) await this.#tell('left', { dropped });
  }

  async #sitDown({ resume }) {
    this.#turn = await takeSeat(this.#services, { ...this.#self, resume });
    this.#peerTurn = 0;
    // Only one side ever offers, so joining at the same instant cannot collide.
    this.#line.send({ type: 'joined', offers: this.#self.role === 'psychologist' });
    await this.#tell('arrived', { visit: this.#self.visit });
  }

  #tell(event, details) {
    const { bus, db } = this.#services;
    const news = { event, role: this.#self.role, turn: this.#turn, ...details };
    return bus.publish(db, roomTopic(this.#roomId), news);
  }

  async #hear(news) {
    if (news.event === 'closed') throw turnedAway(news.reason);
    if (news.role === this.#self.role) this.#hearOwnSeat(news);
    else if (news.turn >= this.#peerTurn) await this.#hearPeer(news);
  }

  #hearOwnSeat({ event, turn, visit }) {
    if (event !== 'arrived' || turn <= this.#turn) return;
    throw visit === this.#self.visit ? noLongerNeeded('reconnected') : turnedAway('replaced');
  }

  async #hearPeer({ event, turn, visit, sealed, dropped }) {
    if (event === 'frame') {
      this.#line.send(this.#services.sealer.open(Buffer.from(sealed, 'base64')));
    } else if (event === 'left') {
      this.#line.send({ type: 'peer-left', ...(dropped && { dropped }) });
    } else {
      // Two who arrive together each hear both an arrival and a reply.
      if (turn > this.#peerTurn) this.#line.send({ type: 'peer-joined', visit });
      this.#peerTurn = turn;
      if (event === 'arrived') await this.#tell('present', { visit: this.#self.visit });
    }
  }
}
