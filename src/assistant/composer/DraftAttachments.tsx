import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Photo } from '../../platform/preparePhoto';
import { useServices } from '../../platform/ServicesContext';
import { BAR_FONT_SCALE_LIMIT, GUTTER, RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { formatQuoteLocation } from '../formatQuoteLocation';
import type { Draft } from '../thread/threadState';

const TILE_HEIGHT = 60;

type DraftAttachmentsProps = { draft: Draft; onChange(changes: Partial<Draft>): void };

/** The quotes and photos that the next question will carry. */
export function DraftAttachments({ draft: { quotes, photos }, onChange }: DraftAttachmentsProps) {
  const styles = useStyles();
  const { photoStore } = useServices();

  function removePhoto(photo: Photo) {
    onChange({ photos: photos.filter(other => other !== photo) });
    photoStore.deletePhoto(photo.id);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {quotes.map(quote => (
        <RemovableTile
          key={formatQuoteLocation(quote)}
          removeLabel={`Remove quote ${formatQuoteLocation(quote)}`}
          onRemove={() => onChange({ quotes: quotes.filter(other => other !== quote) })}
        >
          <View style={styles.quote}>
            <AppText
              variant="label"
              numberOfLines={1}
              ellipsizeMode="head"
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {formatQuoteLocation(quote)}
            </AppText>
            <AppText
              variant="code"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {quote.text.trim().split('\n')[0]}
            </AppText>
          </View>
        </RemovableTile>
      ))}
      {photos.map((photo, index) => (
        <RemovableTile
          key={photo.id}
          removeLabel={`Remove photo ${index + 1}`}
          onRemove={() => removePhoto(photo)}
        >
          <Image source={{ uri: photo.thumbnailUri }} style={styles.photo} />
        </RemovableTile>
      ))}
    </ScrollView>
  );
}

type RemovableTileProps = { removeLabel: string; onRemove(): void; children: ReactNode };

function RemovableTile({ removeLabel, onRemove, children }: RemovableTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {children}
      <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeCircle}>
          <Icon name="close" size={13} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 8 },
  tile: { paddingTop: 6, paddingRight: 6 },
  quote: {
    height: TILE_HEIGHT,
    maxWidth: 280,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 20,
    borderRadius: RADII.card,
    backgroundColor: palette.column,
  },
  photo: {
    width: TILE_HEIGHT,
    height: TILE_HEIGHT,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
  },
  removeCircle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: 11,
    backgroundColor: palette.primary,
  },
}));
