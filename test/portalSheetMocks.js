const { Portal, PortalProvider } = require('@gorhom/portal');
const { BottomSheetModal } = require('@gorhom/bottom-sheet/mock');
const { createElement } = require('react');

class PortalSheetModal extends BottomSheetModal {
  render() {
    return createElement(Portal, null, super.render());
  }
}

// The library's mock renders a sheet inside its screen, which Android hides while the sheet is open.
module.exports = {
  BottomSheetModal: PortalSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
