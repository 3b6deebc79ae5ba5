import { useState, type ReactElement } from 'react';

import { WaitlistScreen } from '@/app/account/WaitlistScreen';
import type { OperationInput } from '@/domain/api';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

import { CityScreen } from './CityScreen';
import { ContactScreen, type Contact } from './ContactScreen';

type Step = 'contact' | 'city' | 'waitlist';

export function OnboardingFlow({ onFinish }: { onFinish: () => void }): ReactElement {
  const { backend, location } = useServices();
  const { role } = useSession();
  const [step, setStep] = useState<Step>('contact');
  const [contact, setContact] = useState<Contact>({ name: '', mobile: '' });

  async function completeOnboarding(input: OperationInput<'completeOnboarding'>): Promise<void> {
    const { waitlistCity } = await backend.call('completeOnboarding', input);
    if (waitlistCity === null) onFinish();
    else setStep('waitlist');
  }

  async function submitContact(input: Contact): Promise<void> {
    if (role !== 'customer') return completeOnboarding({ ...input, position: null, city: '' });

    const result = await location.requestPosition();
    if (result.status === 'granted')
      return completeOnboarding({ ...input, position: result.position, city: '' });
    setContact(input);
    setStep('city');
  }

  switch (step) {
    case 'contact':
      return <ContactScreen initialContact={contact} onSubmit={submitContact} />;
    case 'city':
      return (
        <CityScreen
          onSubmit={(city) => completeOnboarding({ ...contact, position: null, city })}
          onBack={() => setStep('contact')}
        />
      );
    case 'waitlist':
      return <WaitlistScreen onContinue={onFinish} />;
  }
}
