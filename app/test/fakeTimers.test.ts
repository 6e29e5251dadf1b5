import {renderHook, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

test('a state update outside act is rendered under fake timers', async () => {
  const {result} = renderHook(() => useState('initial'));
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  result.current[1]('updated');
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;

  await waitFor(() => expect(result.current[0]).toBe('updated'));
});
