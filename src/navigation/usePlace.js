import { useEffect, useState } from 'react';
import { SCREENS } from './screenMap.js';

const placeOf = state => {
  const tabs = state?.routes.find(route => route.name === 'Tabs')?.state;
  return {
    tab: tabs?.routes[tabs.index ?? 0].name,
    immersive: SCREENS.find(({ name }) => name === state?.routes[state.index].name)?.immersive,
  };
};

/** For what stands outside the navigators: the open `tab`, and whether the top screen is `immersive`. */
export const usePlace = container => {
  const [place, setPlace] = useState({});
  useEffect(() => {
    const notePlace = () => setPlace(placeOf(container.getRootState()));
    if (container.isReady()) notePlace();
    return container.addListener('state', notePlace);
  }, [container]);
  return place;
};
