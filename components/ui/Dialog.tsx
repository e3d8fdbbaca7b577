import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useLook } from '@/contexts/look';
import { ProblemContext } from '@/contexts/toast';
import { useHardwareInput } from '@/hooks/useHardwareInput';
import { useNoReply } from '@/hooks/useNoReply';
import { scans } from '@/services/key-reader';
import { radii } from '@/theme/tokens';
import { Notice } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Flow';
import { HardwareKeys } from './HardwareKeys';
import { Text } from './Text';

/** Shown for as long as it is rendered. A tap inside it that fails is explained inside it. */
export function Dialog({
  title,
  dismiss = 'Go back',
  problem: given,
  actions,
  onClose,
  children,
}: PropsWithChildren<{
  problem?: string;
  title: string;
  dismiss?: string;
  actions?: ReactNode;
  onClose(): void;
}>) {
  const { colors } = useLook();
  const noReply = useNoReply();
  const [problem, setProblem] = useState<string>();
  useHardwareInput(scans, true, () => setProblem('Finish this first, then scan again.'));
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, padding: 16, alignItems: 'center', justifyContent: 'center' }}
        >
          <Card style={{ width: 620, maxWidth: '100%', borderRadius: radii.banner }}>
            <Text kind="title" role="heading" aria-level={1} center>
              {title}
            </Text>
            <ProblemContext value={setProblem}>{children}</ProblemContext>
            <Notice text={noReply ?? given ?? problem} tone={noReply ? 'gold' : 'red'} />
            <Row wrap gap={12}>
              <Button look="quiet" label={dismiss} grow={1} commits onPress={onClose} />
              {actions}
            </Row>
          </Card>
          <HardwareKeys />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
