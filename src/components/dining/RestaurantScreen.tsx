import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { diningText } from "@/constants/strings/dining";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import EmptyState from "@/src/components/common/EmptyState";
import FactsCard from "@/src/components/common/FactsCard";
import Screen from "@/src/components/common/Screen";
import ToggleRow from "@/src/components/common/ToggleRow";
import { setFavourite, useFavouriteIds } from "@/src/hooks/useDining";
import { city } from "@/src/services/app/environment";
import { openDirections, openLink } from "@/src/services/links/externalLinks";

const RestaurantScreen = ({ route }: StaticScreenProps<{ id: string }>): ReactElement => {
  const { id } = route.params;
  const favourite = useFavouriteIds().has(id);
  const restaurant = city.restaurants.find((one) => one.id === id);
  if (!restaurant) {
    return (
      <Screen withBackHeader>
        <EmptyState message={diningText.gone} />
      </Screen>
    );
  }
  const { name, village, cuisines, address, lat, website, orderUrl } = restaurant;
  return (
    <Screen withBackHeader>
      <AppText kind="title" role="heading">
        {name}
      </AppText>
      <FactsCard
        facts={[
          [diningText.village, village],
          [diningText.cuisine, cuisines.join(", ")],
          [diningText.address, address],
        ]}
      />
      <ToggleRow
        label={diningText.favourite}
        value={favourite}
        onChange={(on) => setFavourite(id, on)}
      />
      {!!website && (
        <ActionRow label={diningText.website} icon="website" onPress={() => openLink(website)} />
      )}
      {!!orderUrl && (
        <ActionRow label={diningText.order} icon="order" onPress={() => openLink(orderUrl)} />
      )}
      {(address !== "" || lat !== undefined) && (
        <ActionRow
          label={diningText.directions}
          icon="directions"
          onPress={() => openDirections(restaurant)}
        />
      )}
    </Screen>
  );
};

export default RestaurantScreen;
