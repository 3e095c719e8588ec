const en = {
  NSCameraUsageDescription:
    "The camera is used only if you choose to photograph a ticket or voucher for your tour.",
  NSLocationWhenInUseUsageDescription:
    "Your crew can see where you are, only while you have sharing turned on.",
  NSMotionUsageDescription: "The compass uses motion sensors to show which way you are facing.",
  NSPhotoLibraryAddUsageDescription: "Save a picture of a ticket or voucher to your photos.",
  NSPhotoLibraryUsageDescription: "Choose a photo of a ticket, voucher or itinerary to add to your tour.",
};

const ko: typeof en = {
  NSCameraUsageDescription: "투어에 올릴 티켓이나 바우처를 직접 찍을 때만 카메라를 사용해요.",
  NSLocationWhenInUseUsageDescription: "위치 공유를 켜 둔 동안에만 크루에게 내 위치를 보여 줘요.",
  NSMotionUsageDescription: "나침반에 내가 보고 있는 방향을 표시하려고 동작 센서를 사용해요.",
  NSPhotoLibraryAddUsageDescription: "티켓이나 바우처 이미지를 사진 앱에 저장할 때 사용해요.",
  NSPhotoLibraryUsageDescription: "티켓, 바우처, 일정표 사진을 골라 투어에 올릴 때 사용해요.",
};

/** What iOS shows in its permission prompts. */
export const permissionTexts = { en, ko };
