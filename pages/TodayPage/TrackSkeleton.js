import Skeleton from '../../components/Skeleton';

export default function TrackSkeleton({isFeatured = false}) {
  return <Skeleton height={isFeatured ? 180 : 90} />;
}
