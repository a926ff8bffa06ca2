import { Component, type ComponentType, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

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
    return typeof Content === 'function' ? <Content data={this.state.data} /> : Content;
  }
}

module.exports = {
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => ScrollView,
};
