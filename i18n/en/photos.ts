export const photos = {
  take: 'Take a photo',
  choose: 'Choose from gallery',
  cameraRefused:
    "Jamabaki isn't allowed to use the camera. Choose a photo from the gallery, or allow it in Settings.",
};
