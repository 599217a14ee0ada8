import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {
  selectCompletedItems,
  selectSortedItems,
} from '../../data/downloads/selectors';
import {useCore, useStore} from '../../data/store/context';

const getIds = (items) => items.map(({id}) => id);

export function useDownloadsPage() {
  const {downloads} = useCore();
  const openPage = useOpenPage();
  const status = useStore((state) => state.downloads.status);
  const items = useStore(selectSortedItems);
  const completedItems = useStore(selectCompletedItems);
  const isAutoDownloadOn = useStore((state) => state.settings.autoDownload);
  const [isEditing, setIsEditing] = useState(false);
  const failedItems = items.filter(({state}) => state === 'failed');

  useFocusEffect(
    useCallback(() => {
      downloads.refreshFreeBytes();
      return () => setIsEditing(false);
    }, [downloads]),
  );

  return {
    status,
    items,
    isEditing,
    isAutoDownloadOn,
    completedCount: completedItems.length,
    failedCount: failedItems.length,
    toggleEditing: () => setIsEditing(!isEditing),
    removeCompleted: () => downloads.removeMany(getIds(completedItems)),
    retryFailed: () => downloads.retryMany(getIds(failedItems)),
    retryLoad: downloads.waitUntilLoaded,
    openLibrary: () => openPage('Library'),
    openSettings: () => openPage('Settings'),
  };
}
