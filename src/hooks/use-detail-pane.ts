import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

/** A route that a wide screen shows beside its list. */
export type DetailRoute =
  | { name: 'WorkOrder'; params: { workOrderId: string } }
  | { name: 'Procedure'; params: { procedureId: string } }
  | { name: 'AlarmEvent'; params: { eventId: string } };

export type DetailSelection = { route: DetailRoute | null; select: (route: DetailRoute) => void };

/** Set for the list of a two-pane layout. */
export const DetailSelectionContext = createContext<DetailSelection | null>(null);
/** Set for the detail of a two-pane layout. */
export const CloseDetailContext = createContext<(() => void) | null>(null);

export function getDetailKey(route: DetailRoute): string {
  return [route.name, ...Object.values(route.params)].join('/');
}

/** `openDetail` shows `route` beside the list if there is a pane for it, and otherwise navigates to it. */
export function useDetailLink(route: DetailRoute): { openDetail: () => void; cardClassName: string } {
  const navigation = useNavigation();
  const selection = use(DetailSelectionContext);
  if (!selection)
    return {
      openDetail: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
      cardClassName: '',
    };

  const isSelected = selection.route !== null && getDetailKey(selection.route) === getDetailKey(route);
  return {
    openDetail: () => selection.select(route),
    cardClassName: `border-2 ${isSelected ? 'border-foreground' : 'border-card'}`,
  };
}

/** Returns the function that leaves a detail screen, whether it is a pane or a screen of its own. */
export function useCloseDetail(): () => void {
  const navigation = useNavigation();
  return use(CloseDetailContext) ?? (() => navigation.goBack());
}
