import { Avatar, IconTile } from '~/shared/ui';

/** Shows the initial of `name`, or the walk-in icon when there is no name. */
export function BuyerAvatar({ name }: { name?: string }) {
  return name ? (
    <Avatar name={name} />
  ) : (
    <IconTile icon="walk-outline" tone="info" shape="circle" />
  );
}
