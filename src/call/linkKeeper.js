import { SECOND } from '@alento/domain/time.js';
import { v4 as newId } from 'uuid';
import { openLink } from './link.js';

// A short break often heals by itself.
const PATIENCE_WITH_A_BREAK = 2 * SECOND;
const PATIENCE_PER_TRY = 10 * SECOND;
const MOST_PATIENCE = 30 * SECOND;

export const NO_LINK = { connected: false, weak: false, incoming: null };

/**
 * Keeps a working link to the other person while they are in the room. The side that offers does
 * the mending: first an ICE restart, then new links. `setup` is that of openLink.
 */
export const keepLink = ({ onChange, ...setup }) => {
  let link = null;
  let offers = false;
  let peerVisit = null;
  let reachable = false;
  let connected = false;
  let tries = 0;
  let mending;

  const mendAfter = (delay, mend) => {
    clearTimeout(mending);
    if (offers && reachable && !connected) mending = setTimeout(mend, delay);
  };

  const follow = change => {
    onChange(change);
    if (change.connected === undefined || change.connected === connected) return;
    connected = change.connected;
    tries = 0;
    mendAfter(PATIENCE_WITH_A_BREAK, offer);
  };

  const drop = () => {
    clearTimeout(mending);
    link?.close();
    link = null;
    connected = false;
    onChange(NO_LINK);
  };

  const replace = id => {
    drop();
    link = openLink({ ...setup, id, offers, onChange: follow });
  };

  const offer = () => {
    link.offer();
    tries += 1;
    mendAfter(Math.min(tries * PATIENCE_PER_TRY, MOST_PATIENCE), offerAfresh);
  };

  const offerAfresh = () => {
    replace(newId());
    offer();
  };

  return {
    /** Both are in the room, or in it again: either may be on another network by now. */
    meet: (visit, role) => {
      const sameDevice = link !== null && visit === peerVisit;
      ({ offers } = role);
      peerVisit = visit;
      reachable = true;
      tries = 0;
      if (!sameDevice) drop();
      if (offers) (sameDevice ? offer : offerAfresh)();
    },

    /** No frame can pass for now. Sound and picture take another path, and may well go on. */
    loseTouch: () => {
      reachable = false;
      clearTimeout(mending);
    },

    hear: frame => {
      if (frame.type === 'offer' && (!link || frame.link !== link.id)) replace(frame.link);
      link?.hear(frame);
    },

    renegotiate: () => offers && link?.offer(),
    sendCurrentTracks: () => link?.sendCurrentTracks(),
    drop,
  };
};
