import {AccessibilityInfo} from 'react-native';
import {showMessage, type MessageType} from 'react-native-flash-message';

function showBanner(
  type: MessageType,
  title: string,
  description?: string,
): void {
  showMessage({type, message: title, description});
  // The library announces nothing to screen readers.
  AccessibilityInfo.announceForAccessibility(
    description ? `${title} ${description}` : title,
  );
}

export function showErrorMessage(title: string, nextStep?: string): void {
  showBanner('danger', title, nextStep);
}

export function showSuccessMessage(title: string): void {
  showBanner('success', title);
}
