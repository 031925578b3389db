import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** `tone` is 'success', 'info' or 'danger'. */
export const showToast = (message, { tone = 'success', onPress } = {}) =>
  useToast.setState({ toast: { message, tone, onPress } });

export const dismissToast = () => useToast.setState({ toast: null });
