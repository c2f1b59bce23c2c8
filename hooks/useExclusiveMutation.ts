import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` is ignored while a call is pending. Use it for every submit: the second
 * press of a double tap arrives before `isPending` renders.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
): UseMutationResult<Data, Error, Variables> {
  const isPendingRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: () => {
      isPendingRef.current = false;
    },
  });

  return {
    ...mutation,
    mutate: (...parameters) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      mutation.mutate(...parameters);
    },
  };
}
