import { Component, type ComponentType, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Portal } from 'react-native-paper';

type Props = { children: ReactNode | ComponentType<{ data: unknown }>; onDismiss?: () => void };

/** Unlike the library's mock, it shows its content only between `present` and `dismiss`. */
class BottomSheetModal extends Component<Props> {
  override state = { isPresented: false, data: undefined };

  present = (data?: unknown) => this.setState({ isPresented: true, data });

  dismiss = () => {
    if (this.state.isPresented) this.setState({ isPresented: false }, this.props.onDismiss);
  };

  close = this.dismiss;

  override render() {
    const { children: Content } = this.props;
    if (!this.state.isPresented) return null;
    const content = typeof Content === 'function' ? <Content data={this.state.data} /> : Content;
    // On Android the app hides the screens behind a sheet, so the content needs a portal, as in the library.
    return Platform.OS === 'android' ? <Portal>{content}</Portal> : content;
  }
}

module.exports = {
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: Portal.Host,
  useBottomSheetScrollableCreator: () => ScrollView,
};
