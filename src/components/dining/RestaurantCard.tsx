import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import ListCard from "@/src/components/common/ListCard";
import type { Restaurant } from "@/src/data/dining/restaurant";

const RestaurantCard = ({ restaurant }: { restaurant: Restaurant }): ReactElement => {
  const navigation = useNavigation();
  const { id, name, cuisines, village } = restaurant;
  const open = (): void => navigation.navigate("Restaurant", { id });
  return (
    <ListCard
      title={name}
      subtitle={cuisines.join(", ")}
      tone="trending"
      detail={village}
      onPress={open}
    />
  );
};

export default RestaurantCard;
