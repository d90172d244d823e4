import { AppText } from '../common/AppText';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="secondary">{message}</AppText>
    </>
  );
}
