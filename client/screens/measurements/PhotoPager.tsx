import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface PhotoPagerProps {
  fileNames: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  renderPage: (fileName: string, index: number) => ReactElement;
  style: StyleProp<ViewStyle>;
}

/** Pages of the pager's own size, which follow a swipe or a change of `index`. */
export function PhotoPager({
  fileNames,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPage,
  style,
}: PhotoPagerProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrolledIndex = useRef(index);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    // An index that came from a swipe must not move the page under the finger.
    if (index !== scrolledIndex.current)
      scrollView.current?.scrollTo({ x: index * size.width, animated: false });
    scrolledIndex.current = index;
  }, [index, size.width]);

  function followScroll(offset: number): void {
    const nearestIndex = Math.round(offset / size.width);
    if (nearestIndex === scrolledIndex.current || fileNames[nearestIndex] === undefined) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scrollView.current?.scrollTo({ x: index * size.width, animated: false })}
        style={StyleSheet.absoluteFill}
      >
        {fileNames.map((fileName, pageIndex) => (
          <View key={fileName} style={[size, styles.page]}>
            {renderPage(fileName, pageIndex)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
