import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useLook } from '@/contexts/look';
import { useQuestion } from '@/contexts/question';
import { PinPad } from '../access/PinPad';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** Shows whatever `ask` is asking. */
export function QuestionHost() {
  const { colors } = useLook();
  const question = useQuestion(({ open }) => open);
  // A question belongs to its screen, which the browser's own Back can take away.
  const path = usePathname();
  useEffect(() => () => useQuestion.getState().open?.answer(), [path]);
  if (!question) return null;
  const { title, body, figure, answers = [], pinOf, dismiss, answer } = question;
  return (
    <Dialog title={title} dismiss={dismiss} onClose={() => answer()}>
      {figure && (
        <Text kind="total" center color={colors.blue.ink} style={{ letterSpacing: 12 }}>
          {figure}
        </Text>
      )}
      {body && (
        <Text quiet center>
          {body}
        </Text>
      )}
      {pinOf && <PinPad role={pinOf} onPass={answer} />}
      {answers.map(({ value, ...button }, index) => (
        <Button
          key={`${title} ${index}`}
          {...button}
          size={answers.length > 3 ? 'normal' : 'large'}
          commits
          onPress={() => answer(value)}
        />
      ))}
    </Dialog>
  );
}
