import { EventEmitter } from 'node:events';

/**
 * Enough of RTCPeerConnection to follow a negotiation. Its descriptions list the kinds that it
 * sends, and it connects once an answer is applied, if `canConnect()`.
 */
export class FakeConnection extends EventEmitter {
  connectionState = 'new';
  remoteDescription = null;
  senders = [];
  iceRestarts = 0;
  inbound = { type: 'inbound-rtp', packetsReceived: 0, packetsLost: 0 };
  addEventListener = this.on;

  constructor(canConnect) {
    super();
    this.canConnect = canConnect;
  }

  addTransceiver(source) {
    const sender = {
      kind: source.kind ?? source,
      track: source.kind ? source : null,
      replaceTrack: async track => void (sender.track = track),
    };
    this.senders.push(sender);
    return { sender };
  }

  addTrack(track) {
    return this.addTransceiver(track).sender;
  }

  async createOffer({ iceRestart }) {
    if (iceRestart) this.iceRestarts += 1;
    return this.describe('offer');
  }

  async createAnswer() {
    return this.describe('answer');
  }

  async setLocalDescription({ type }) {
    this.settle(type);
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    const getVideoTracks = () => description.sdp.match(/video/) ?? [];
    this.emit('track', { streams: [{ getVideoTracks }] });
    this.settle(description.type);
  }

  async getStats() {
    return new Map([['inbound', { ...this.inbound }]]);
  }

  close() {
    this.connectionState = 'closed';
  }

  become(state) {
    this.connectionState = state;
    this.emit('connectionstatechange');
  }

  describe(type) {
    return { type, sdp: this.senders.map(sender => sender.kind).join() };
  }

  settle(type) {
    if (type === 'answer' && this.canConnect()) this.become('connected');
  }
}
