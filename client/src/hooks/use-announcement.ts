import { useEffect } from 'react';
import { announceText } from '../services/feedback';

/** Has the screen reader speak `text` whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
