import styled from 'styled-components/native';
import Touchable from '../components/Touchable';
import { colors, radius, shadows, space, TARGET } from './theme';

export const TapRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  padding: ${space.sm}px 0px;
`;

export const TapCenter = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
`;

export const ButtonFrame = styled(TapCenter)`
  min-height: 54px;
  padding: ${space.sm}px ${space.md}px;
  overflow: hidden;
  border-radius: ${radius.button}px;
  border-width: ${({ $border }) => ($border ? 1 : 0)}px;
  border-color: ${({ $border }) => $border ?? 'transparent'};
  background-color: ${({ $fill }) => $fill};
`;

export const RoundButton = styled(TapCenter)`
  box-shadow: ${shadows.raised};
  elevation: 3;
  border-radius: ${radius.round}px;
  background-color: ${colors.white};
`;

export const ChipFrame = styled(TapCenter)`
  max-width: 100%;
  padding: ${space.xs}px ${space.md}px;
  border-radius: ${TARGET / 2}px;
  background-color: ${({ $selected }) => ($selected ? colors.accentTint : colors.chip)};
`;

export const Tinted = styled.View`
  flex-direction: row;
  gap: ${space.sm}px;
  padding: ${space.md}px;
  border-radius: ${radius.field}px;
  background-color: ${({ $tone }) => $tone.fill};
`;

export const PillFrame = styled(Tinted)`
  max-width: 100%;
  align-items: center;
  gap: ${space.xs}px;
  padding: 6px 10px;
  border-radius: ${radius.card}px;
`;

export const Dot = styled.View`
  min-width: 34px;
  min-height: 34px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ $fill }) => $fill};
`;

const boxBorder = ({ $invalid, $active }) =>
  $invalid ? colors.error : $active ? colors.accent : colors.border;

export const FieldBox = styled.View`
  min-height: 50px;
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
  padding: 0px 14px;
  border-width: 1px;
  border-color: ${boxBorder};
  border-radius: ${radius.field}px;
  background-color: ${colors.white};
`;

export const Bubble = styled.View`
  max-width: 88%;
  align-self: ${({ $mine }) => ($mine ? 'flex-end' : 'flex-start')};
  gap: ${space.xs}px;
  padding: ${space.md}px 14px;
  border-radius: ${radius.button}px;
  background-color: ${({ $mine }) => ($mine ? colors.accentTint : colors.white)};
`;
