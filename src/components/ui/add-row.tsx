import { Pressable, View } from 'react-native';
import { IconTile } from './icon';
import { ROW_CLASS_NAME, RowLabel } from './row';
import { Spinner } from './spinner';

/** The last row of a list, which adds an item to it. */
export function AddRow({ title, isLoading = false, onPress }: { title: string; isLoading?: boolean; onPress: () => void }) {
  return (
    <Pressable role="button" aria-label={title} aria-busy={isLoading} disabled={isLoading} onPress={() => onPress()} className={`${ROW_CLASS_NAME} active:bg-control`}>
      {isLoading ? <View className="size-9 items-center justify-center"><Spinner /></View> : <IconTile name="plus" tint="accent" />}
      <RowLabel title={title} titleTone={isLoading ? 'muted' : 'accent'} />
    </Pressable>
  );
}
