import { createThemedStyles, radius, spacing } from '../../../theme';

export const STRIP_SIDE_MARGIN = spacing.sm;

const THUMBNAIL_SHAPE = { width: 52, height: 74, borderRadius: radius.sm };
const SLOT_HEIGHT = THUMBNAIL_SHAPE.height + 2 * spacing.xs;

export const useStyles = createThemedStyles(({ colors }) => ({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  strip: { height: SLOT_HEIGHT, marginHorizontal: STRIP_SIDE_MARGIN },
  slot: { height: SLOT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  emptySlots: { position: 'absolute', right: 0, flexDirection: 'row' },
  emptyTile: {
    ...THUMBNAIL_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  tile: {
    pointerEvents: 'box-only',
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderRadius: radius.md,
    borderColor: 'transparent',
  },
  highlightedTile: { borderColor: colors.primary },
  thumbnail: { ...THUMBNAIL_SHAPE, backgroundColor: colors.surfaceMuted },
  pageNumber: {
    position: 'absolute',
    bottom: spacing.xs + spacing.xxs,
    left: spacing.xs + spacing.xxs,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
}));
