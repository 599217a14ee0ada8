import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useCore} from '../../data/store/context';

export function useCommunityPage() {
  const {community} = useCore();
  const [tabName, setTabName] = useState('classes');

  useFocusEffect(
    useCallback(() => {
      community.openLists();
    }, [community]),
  );

  return {tabName, setTabName};
}
