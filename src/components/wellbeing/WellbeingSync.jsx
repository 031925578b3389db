import { MINUTE } from '@alento/domain/time.js';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useResults } from '../../api/services/assessments.js';
import { sendUnsentMood, useSavedMood } from '../../api/services/mood.js';
import { useSafetyPlan } from '../../api/services/safetyPlan.js';
import { onReconnect } from '../../store/connection.js';

/**
 * Draws nothing. Sends unsent mood at every chance, and keeps the client's records on the device
 * whether or not their screens were opened: a safety plan is needed without warning.
 */
const WellbeingSync = () => {
  useSavedMood();
  useResults();
  useSafetyPlan();

  useEffect(() => {
    sendUnsentMood();
    const timer = setInterval(sendUnsentMood, MINUTE);
    const stops = [
      () => clearInterval(timer),
      onReconnect(sendUnsentMood),
      focusManager.subscribe(sendUnsentMood),
    ];
    return () => stops.forEach(stop => stop());
  }, []);

  return null;
};

export default WellbeingSync;
