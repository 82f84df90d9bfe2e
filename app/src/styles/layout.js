import styled from 'styled-components/native';
import { colors, CONTENT_WIDTH, radius, shadows, space } from './theme';

export const Fill = styled.View`
  flex: 1;
`;

export const Page = styled(Fill)`
  background-color: ${colors.white};
`;

export const Column = styled.View`
  gap: ${({ $gap = 'md' }) => space[$gap] ?? 0}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A row whose items move to the next line when text is long or large. */
export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Spread = styled(Wrap)`
  justify-content: space-between;
  row-gap: 0px;
`;

/** Shares a Wrap's line with others for as long as it gets `$min` points. */
export const Cell = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $min = 120 }) => $min}px;
`;

export const Centered = styled(Column)`
  align-items: center;
`;

export const Content = styled(Column)`
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
  align-self: center;
  padding: ${space.lg}px;
`;

export const Card = styled(Column)`
  box-shadow: ${shadows.card};
  elevation: 3;
  border-width: 1px;
  border-color: ${colors.chip};
  background-color: ${colors.surface};
  border-radius: ${radius.card}px;
  padding: ${space.xl}px;
`;

export const Panel = styled.View`
  background-color: ${colors.panel};
  border-radius: ${radius.button}px;
  padding: ${space.xs}px ${space.md}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colors.border};
`;

export const Tile = styled.View`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.field}px;
  background-color: ${colors.accentTint};
`;

export const Scrim = styled(Fill)`
  justify-content: ${({ $centered }) => ($centered ? 'center' : 'flex-end')};
  padding: ${({ $centered }) => ($centered ? space.lg : 0)}px;
  background-color: ${colors.scrim};
`;

export const Sheet = styled.View`
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
  max-height: 92%;
  align-self: center;
  overflow: hidden;
  background-color: ${colors.white};
  border-radius: ${radius.card}px;
`;

export const HeaderBar = styled(Row)`
  z-index: 1;
  box-shadow: ${shadows.raised};
  padding: ${space.md}px ${space.lg}px;
  background-color: ${colors.surface};
  border-bottom-left-radius: ${radius.header}px;
  border-bottom-right-radius: ${radius.header}px;
`;
