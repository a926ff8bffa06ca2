import { useNavigation } from '@react-navigation/native';
import { deleteSiteContract } from '@reefcall/core/sites/contracts';
import type { Site } from '@reefcall/core/sites/site';

import type { SheetAction } from '../../components/ui/ActionSheet';
import { useCallable } from '../../hooks/query/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useGatedWrite } from '../../hooks/useGatedWrite';
import { useSession } from '../../hooks/useSession';
import { useWriteGate } from '../../hooks/useWriteGate';

/** Returns Edit and Delete for the creator of `site`, and no actions for anyone else or a hidden site. */
export function useSiteOwnerActions(site: Site | null | undefined, onDeleted?: () => void): SheetAction[] {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { runGatedAction } = useWriteGate();
  const runGatedWrite = useGatedWrite();
  const { showMessage } = useFeedback();
  const { mutateAsync: deleteSite, isPending } = useCallable(deleteSiteContract, ['sites']);

  function requestDeletion({ id, name }: Site): void {
    runGatedWrite({
      reason: 'delete this site',
      confirmation: {
        title: `Delete ${name}?`,
        message:
          'Its pin leaves the map for everyone, and this can’t be undone. Divers keep their own events, sightings and reviews.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => {
        showMessage('Deleting site…');
        return deleteSite({ siteId: id });
      },
      successMessage: 'Site deleted',
      onSuccess: onDeleted,
    });
  }

  if (!site || userId === null || site.createdBy !== userId || site.hidden || isPending) return [];
  return [
    {
      label: 'Edit site',
      icon: 'pencil-outline',
      onPress: () =>
        runGatedAction({
          reason: 'edit this site',
          onAllowed: () => navigation.navigate('SiteForm', { siteId: site.id }),
        }),
    },
    {
      label: 'Delete site',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => requestDeletion(site),
    },
  ];
}
