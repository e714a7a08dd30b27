export const COLORS = `
100 | *Curcumin | curcumin color; curcumine; turmeric color; turmeric extract color; turmeric oleoresin; oleoresin turmeric
101 101a | *Riboflavin | riboflavin color
102 | Tartrazine | yellow 5
104 | Quinoline Yellow | yellow 10
107 | Yellow 2G
110 | Sunset Yellow FCF | sunset yellow; yellow 6; jaune soleil
120 | Carmine | cochineal; carminic acid; carmin; cochenille
121 | Citrus Red 2
122 | Azorubine | carmoisine
123 | Amaranth dye | amaranth color; red 2
124 | Ponceau 4R | cochineal red a
125 | Ponceau SX | red 4
127 | Erythrosine | red 3
128 | Red 2G
129 | Allura Red AC | allura red; red 40; rouge allura
131 | Patent Blue V | patent blue; bleu patenté
132 | Indigotine (Blue 2) | indigo carmine; blue 2; carmin d'indigo
133 | Brilliant Blue FCF (Blue 1) | brilliant blue; blue 1; bleu brillant
140 | Chlorophylls | chlorophyllin; chlorophylle
141 | Copper chlorophylls | copper chlorophyllin; copper complexes of chlorophylls and chlorophyllins; copper complexes of chlorophylls; copper complexes of chlorophyllins; chlorophyllin copper complex
142 | Green S
143 | Fast Green FCF | fast green; green 3
150 150a 150b 150c 150d | Caramel color | color caramel; plain caramel; ammonia caramel; sulfite ammonia caramel; caustic sulfite caramel
151 | Brilliant Black PN | brilliant black
153 | Vegetable carbon | carbon black; charbon végétal
154 | Brown FK
155 | Brown HT
160a | Carotenes | beta-carotene; mixed carotenes
160b | Annatto | annato; bixin; norbixin; rocou
160c | Paprika extract | paprika oleoresin; oleoresin paprika; oleoresin of paprika; extractives of paprika; paprika extractives; paprika color; capsanthin; capsorubin; extrait de paprika
160d | *Lycopene | lycopene color
160e | Apocarotenal | beta-apo-8-carotenal; apo-8-carotenal
160f | Ethyl apocarotenoate
161b | *Lutein | lutein color
161g | Canthaxanthin
161h | *Zeaxanthin | zeaxanthin color
162 | Beetroot red | beet red; betanin; beet color; beet juice color; beet powder color; rouge de betterave
163 | Anthocyanins | grape skin extract; anthocyanes
170 | *Calcium carbonate | calcium carbonate color; calcium carbonate regulator; calcium carbonate agent; calcium carbonate stabilizer
171 | Titanium dioxide | dioxyde de titane
172 | Iron oxides | iron oxides and hydroxides; oxyde de fer
173 | *Aluminum | aluminum color
174 | *Silver | silver color; silver leaf; edible silver
175 | *Gold | gold color; gold leaf; edible gold
180 | Lithol Rubine BK
579 | *Ferrous gluconate | ferrous gluconate stabilizer; ferrous gluconate color
585 | *Ferrous lactate | ferrous lactate stabilizer; ferrous lactate color
`;
