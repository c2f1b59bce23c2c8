const { Portal, PortalProvider } = require('@gorhom/portal');
const { useImperativeHandle } = require('react');
const { View } = require('react-native');

// The library's mock renders a modal inside its screen, which is hidden while a sheet is open.
function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined, dismiss: () => undefined }));
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
