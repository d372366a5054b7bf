import { ActivityIndicator, Image, View } from 'react-native';

import type { GetGitDiffImageApiArg } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { TextButton } from '../../../components/TextButton';
import { RADII } from '../../../theme/measures';
import { createStyleHook, usePalette } from '../../../theme/useTheme';
import { formatByteCount } from '../../../utils/formatByteCount';
import { gitApi } from '../gitApi';

const SIDE_BADGES = {
  old: { label: 'Before', color: 'danger' },
  new: { label: 'After', color: 'success' },
} as const;

/** One side of a changed image. */
export function DiffImage({
  source,
  byteCount,
}: {
  source: GetGitDiffImageApiArg;
  byteCount: number;
}) {
  const styles = useStyles();
  const palette = usePalette();
  const { currentData: image, error, refetch } = gitApi.useGetGitDiffImageQuery(source);
  const badge = SIDE_BADGES[source.side];

  function renderImage() {
    if (image) {
      return (
        <Image
          alt={badge.label}
          source={{ uri: image.dataUri }}
          resizeMode="contain"
          style={styles.image}
        />
      );
    }
    return error ? (
      <TextButton label="The image didn’t load. Try again" onPress={refetch} />
    ) : (
      <ActivityIndicator color={palette.mutedText} />
    );
  }

  return (
    <View style={styles.side}>
      <View style={styles.caption}>
        <Badge {...badge} />
        <AppText variant="metadata" color="mutedText">
          {formatByteCount(byteCount)}
        </AppText>
      </View>
      <View style={styles.frame}>{renderImage()}</View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  side: { flexGrow: 1, flexBasis: 280, gap: 8 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  frame: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    padding: 8,
    borderRadius: RADII.card,
    backgroundColor: palette.selected,
  },
  image: { flex: 1 },
}));
