import PromotionPicker from '../../components/board/PromotionPicker.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';

export default function ConnectedPromotionPicker(pickerProps) {
  useHardwareBack(true, pickerProps.onCancel);
  return <PromotionPicker {...pickerProps} />;
}
