import { useNavigation } from '@react-navigation/native';
import { canCreatePlaylist } from '@/application/purchases/access';
import { useApplication } from '@/hooks/useApplication';

/** Returns a function that runs `action`, or opens the Store if the free tier's limit is reached. */
export function usePlaylistLimit(): (action: () => void) => void {
  const navigation = useNavigation();
  const application = useApplication();
  return (action) => {
    if (canCreatePlaylist(application)) action();
    else navigation.navigate('Store', { productId: 'ad_free' });
  };
}
