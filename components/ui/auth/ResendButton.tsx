import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../primitives';

interface ResendButtonProps {
  /** Epoch milliseconds until which the button counts down. */
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, isLoading, onPress }: ResendButtonProps): ReactElement {
  // Reads the clock instead of counting ticks, because timers pause while the user is in their mail app.
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendAt - now) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="ghost"
      size="small"
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
