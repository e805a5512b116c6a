import { View } from 'react-native';
import { Button, Card, QueryState, Text } from '../common';

// A card with the first few items of a query. `link` is a button's label, aria-label and onPress.
// Without words for when it is `empty`, an empty card is left out.
export function Section({ title, query, pick, empty, link, children: renderItem }) {
  if (!empty && (query.isLoading || (query.data && pick(query.data).length === 0))) return null;
  function rows(data) {
    const items = pick(data);
    if (items.length === 0) return <Text variant="quiet">{empty}</Text>;
    return <View className="-mx-4 -my-2">{items.map(renderItem)}</View>;
  }
  return (
    <Card
      title={title}
      role="group"
      aria-label={title}
      action={link && <Button variant="link" className="-my-2.5 -mr-2" {...link} />}>
      <QueryState query={query}>{rows}</QueryState>
    </Card>
  );
}
