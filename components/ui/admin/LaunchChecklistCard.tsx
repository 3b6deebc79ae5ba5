import type { ReactElement } from 'react';

import { Icon, ListGroup, ListRow, ProgressBar, Section, Text } from '@/components/ui/primitives';

export interface LaunchStep {
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress?: () => void;
}

export function LaunchChecklistCard({ title, steps }: { title: string; steps: LaunchStep[] }): ReactElement {
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Section title={title}>
      <ProgressBar label="Launch progress" fraction={doneCount / steps.length} />
      <Text variant="small" color="muted">{`${doneCount} of ${steps.length} steps done`}</Text>
      <ListGroup>
        {steps.map(({ isDone, subtitle, ...step }) => (
          <ListRow
            {...step}
            key={step.title}
            subtitle={isDone ? 'Done' : subtitle}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                color={isDone ? 'primary' : 'muted'}
                size={28}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
