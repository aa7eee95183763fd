/** Wraps `action` so that a call does nothing while an earlier call is pending. */
export function ignoreConcurrentCalls<Argument>(
  action: (argument: Argument) => Promise<void>,
): (argument: Argument) => Promise<void> {
  let isPending = false;
  return async (argument) => {
    if (isPending) return;
    isPending = true;
    try {
      await action(argument);
    } finally {
      isPending = false;
    }
  };
}
