import { CatMark } from '../components/CatMark';
import { CircleButton } from '../components/CircleButton';
import { ASSISTANT_BUTTON_SIZE } from '../theme/measures';
import { useAssistantControls } from './AssistantContext';

export function AssistantButton() {
  const { toggleAssistant } = useAssistantControls();
  return (
    <CircleButton
      label="Ask the steward"
      size={ASSISTANT_BUTTON_SIZE}
      isPrimary
      onPress={toggleAssistant}
    >
      <CatMark size={30} color="onPrimary" />
    </CircleButton>
  );
}
