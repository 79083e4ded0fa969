import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../hooks/useServices';
import {flushStorage} from '../../store/persistence';
import {importPhoto} from '../../store/queue';

/** Opens the camera or the gallery, and calls onPhoto(fileName) for each photo once it is saved. */
export function usePhotoPicker({maxCount, onPhoto}) {
  const dispatch = useDispatch();
  const {imagePicker} = useServices();
  const cameraPermission = usePermission('camera');
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);

  async function takePhoto() {
    const status = await cameraPermission.request();
    setHasRequestedCamera(true);
    const uri = status === 'granted' ? await imagePicker.takePhoto() : null;
    return uri ? [uri] : [];
  }

  const action = useAsyncAction(async getSourceUris => {
    // Android may end this process while another app is in front.
    await dispatch(flushStorage());
    for (const sourceUri of await getSourceUris()) {
      onPhoto(await dispatch(importPhoto(sourceUri)));
    }
  });

  return {
    openCamera: () => action.run(takePhoto),
    openGallery: () => action.run(() => imagePicker.pickPhotos(maxCount)),
    isCameraDenied: hasRequestedCamera && !cameraPermission.isGranted,
    cameraPermission,
    isPending: action.isPending,
    error: action.error,
  };
}
