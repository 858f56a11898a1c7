import {CommonActions} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {SectionName} from '../../../../models/admin-navigation';
import {useLayout} from '../../../hooks/useLayout';
import {useAdminNavigation} from '../../../navigations/admin.routes';

export type OpenSection = (
  section: SectionName | undefined,
  chosenId?: string,
) => void;

/** Beside the rail a section takes the place of the last, and on a narrow screen it opens over the menu. */
export function useOpenSection(): OpenSection {
  const navigation = useAdminNavigation();
  const {isWide} = useLayout();
  return (section, chosenId) => {
    const params = {section, chosenId};
    const state = navigation.getState();
    const shown = state.routes[state.index];
    if (!isWide) {
      navigation.push('Console', params);
    } else if (Platform.OS === 'web' && shown) {
      // The section that is left goes underneath, for the browser's Back. A push would take the rail's focus.
      const routes = [
        ...state.routes.slice(0, -1),
        {name: shown.name, params: shown.params},
        {...shown, params, path: undefined},
      ];
      navigation.dispatch(
        CommonActions.reset({...state, routes, index: routes.length - 1}),
      );
    } else {
      navigation.setParams(params);
    }
  };
}
