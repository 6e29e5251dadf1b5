import type {PropsWithChildren} from 'react';
import {RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Column} from '../Flex';
import {Text} from '../Text';

export interface FieldProps {
  /** The path of the value in the enclosing form. */
  name: string;
  label: string;
  hint?: string;
  /** Takes an equal share of a row. */
  grow?: boolean;
}

export function FieldError({error}: {error: string | undefined}) {
  return error ? (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  ) : null;
}

/** Lays out a control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  children,
}: PropsWithChildren<Omit<FieldProps, 'name'> & {error?: string}>) {
  return (
    <Column gap={6} grow={grow}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box that text inputs and pickers share. */
export const useInputBoxStyles = createThemedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}`},
  invalid: {borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}`},
}));
