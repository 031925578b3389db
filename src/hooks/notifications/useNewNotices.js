import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMarkRead } from '../../api/services/notices.js';

/** Marks the notices on screen as read. Gives `isNew(notice)`, which holds for the whole visit. */
export const useNewNotices = notices => {
  const onScreen = useIsFocused();
  const { mutate: markRead } = useMarkRead();
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    const unreadIds = (notices ?? []).filter(({ read }) => !read).map(({ id }) => id);
    if (!onScreen || unreadIds.length === 0) return;
    setNewIds(earlier => [...earlier, ...unreadIds]);
    markRead(unreadIds[0]);
  }, [notices, onScreen, markRead]);

  return notice => !notice.read || newIds.includes(notice.id);
};
