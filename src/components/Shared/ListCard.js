import { StyleSheet } from "react-native";

import { space } from "@/theme";

import Card from "./Card";

/** A card of Rows, which bring some padding of their own. */
const ListCard = (card) => <Card gap="xs" style={styles.card} {...card} />;

const styles = StyleSheet.create({ card: { paddingVertical: space.s } });

export default ListCard;
